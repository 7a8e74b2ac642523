import { createContext, useContext, useMemo } from "react";

/** The views that show what is wrong in the form around them. */
export const FormProblems = createContext(null);

/** A ref for a view to which a refused form should scroll. */
export function useProblemRef() {
  const problems = useContext(FormProblems);
  return useMemo(() => {
    const owner = Symbol();
    return (view) => void (view ? problems?.set(owner, view) : problems?.delete(owner));
  }, [problems]);
}
