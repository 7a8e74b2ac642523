// What the built-in cities are called besides their English name: by language, and formerly.
const OTHER_NAMES = new Map(
  Object.entries({
    Berlin: { uk: "Берлін" },
    Kyiv: { uk: "Київ", also: ["Kiev", "Киев"] },
    "Los Angeles": { uk: "Лос-Анджелес" },
    Lviv: { uk: "Львів", also: ["Lvov"] },
    Lyon: { uk: "Ліон" },
    "New York": { uk: "Нью-Йорк", also: ["New York City", "NYC"] },
    Paris: { uk: "Париж" },
    "San Francisco": { uk: "Сан-Франциско", also: ["SF"] },
    Strasbourg: { uk: "Страсбург" },
  }),
);

export const cityNameIn = (language, { name }) => OTHER_NAMES.get(name)?.[language] ?? name;

export const namesOfCity = ({ name }) => [
  name,
  ...Object.values(OTHER_NAMES.get(name) ?? {}).flat(),
];
