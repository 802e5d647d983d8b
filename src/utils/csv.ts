import { unparse } from 'papaparse';

const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's default pattern misses a formula in a cell that has more than one line.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

export type CsvCell = string | number | null;

/** Returns CSV that spreadsheets open as UTF-8 and whose text cells they never evaluate. */
export function formatCsv(headers: string[], rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + unparse([headers, ...rows], { escapeFormulae: FORMULA_PREFIX });
}
