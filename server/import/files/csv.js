import { Readable } from "node:stream";
import Papa from "papaparse";

const SEPARATORS = [",", ";", "\t", "|"];
const MAX_ROWS_ABOVE_HEADER = 50;

const isFilled = (cell) => cell.trim() !== "";

export function readCsv({ head, chunks, columns, onRecord, onItemEnd }) {
  const { delimiter, headers, headerRow } = findHeader(head, columns);
  const recordOf = columns.readerOf(headers);
  let row = 0;

  function readRow({ data: cells, errors }) {
    onItemEnd();
    if (++row <= headerRow) return;
    if (errors.length > 0) throw new Error(`Row ${row} has a quote that is misplaced or left open`);
    if (!cells.some(isFilled)) return;
    // Its cells have shifted, so none of them can be trusted.
    if (cells.findLastIndex(isFilled) >= headers.length) {
      throw new Error(
        `Row ${row} has more cells than the header; put quotes around a value that holds "${delimiter}"`,
      );
    }
    onRecord(recordOf(cells));
  }

  return new Promise((complete, error) => {
    Papa.parse(Readable.from(chunks), { delimiter, newline: "\n", step: readRow, complete, error });
  });
}

// The header is the row that names the needed columns, which settles the separator too.
function findHeader(head, columns) {
  const rows = SEPARATORS.flatMap((delimiter) =>
    Papa.parse(head, { delimiter, newline: "\n", preview: MAX_ROWS_ABOVE_HEADER + 1 }).data.map(
      (headers, index) => ({ delimiter, headers, headerRow: index + 1 }),
    ),
  ).sort((a, b) => a.headerRow - b.headerRow);
  const header = rows.find(({ headers }) => !columns.faultOf(headers));
  if (header) return header;

  const [likeliest] = rows.toSorted(
    (a, b) =>
      columns.countKnown(b.headers) - columns.countKnown(a.headers) ||
      b.headers.length - a.headers.length,
  );
  throw new Error(columns.faultOf(likeliest.headers));
}
