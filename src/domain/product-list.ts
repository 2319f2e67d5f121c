import Papa from 'papaparse';
import { materialsSchema, nameSchema, problemWith, skuSchema, tidy } from './text';

export const MAX_BATCH = 50;
const MAX_CHARACTERS = 100_000;

export interface ProductRow {
  name: string;
  sku: string;
  materials: string;
}

export interface ProductList {
  rows: ProductRow[];
  /** Each names its line. A list with problems creates nothing. */
  problems: string[];
  /** What was read as something other than a product, so that nothing is dropped silently. */
  notes: string[];
}

interface Line {
  number: number;
  cells: string[];
}

type Columns = Record<keyof ProductRow, number>;

const FIELDS = {
  name: {
    schema: nameSchema,
    heading: /^((product|item|listing) )?(names?|title)$|^(product|item)s?$/i,
  },
  sku: {
    schema: skuSchema,
    heading: /^((product|item|variant) )?(skus?|code)( (no\.?|number|#))?$/i,
  },
  materials: { schema: materialsSchema, heading: /^materials?$/i },
};
const KEYS = ['name', 'sku', 'materials'] as const;

/** Reads one name per line, or rows copied from a spreadsheet: name, SKU and materials. */
export function parseProductList(text: string): ProductList {
  if (text.length > MAX_CHARACTERS) {
    return { rows: [], notes: [], problems: [`This is far more than ${MAX_BATCH} products.`] };
  }
  const { lines, columns, notes } = withoutHeadings(linesOf(text));
  const rows: ProductRow[] = [];
  const problems: string[] = [];
  const firstUse = new Map<string, number>();

  for (const { number, cells } of lines) {
    const report = (problem: string): number => problems.push(`Line ${number}: ${problem}`);
    if (rows.length === MAX_BATCH) {
      report(`A batch holds ${MAX_BATCH} products. Move this line and the rest to another batch.`);
      break;
    }
    const row = { name: '', sku: '', materials: '' };
    for (const key of KEYS) {
      row[key] = cells[columns[key]] ?? '';
      const problem = problemWith(FIELDS[key].schema, row[key]);
      if (problem) report(key === 'name' ? problem : `${problem} (${key})`);
    }
    const earlier = firstUse.get(row.name.toLowerCase());
    if (earlier === undefined) firstUse.set(row.name.toLowerCase(), number);
    else if (row.name) report(`“${row.name}” is already on line ${earlier}.`);
    rows.push(row);
  }

  const used = Object.values(columns);
  if (lines.some(({ cells }) => cells.some((cell, index) => cell && !used.includes(index)))) {
    notes.push('Only the name, SKU and materials columns are used.');
  }
  return { rows, problems, notes };
}

function linesOf(pasted: string): Line[] {
  const text = pasted.replace(/\r\n?|[\u2028\u2029]/g, '\n');
  const typed = text.split('\n').map((line) => line.split('\t'));
  // A spreadsheet quotes cells that hold line breaks. Any other quote is part of a name.
  const copied = Papa.parse<string[]>(text, { delimiter: '\t', newline: '\n' });
  const table = text.includes('\t') && copied.errors.length === 0 ? copied.data : typed;

  let next = 1;
  const lines = table
    .map((cells) => {
      const number = next;
      next += cells.join('').split('\n').length;
      return { number, cells: cells.map(tidy) };
    })
    .filter(({ cells }) => cells.some(Boolean));

  // Lines of one cell are names however they are indented; a table loses its empty left columns.
  const single = lines.every(({ cells }) => cells.filter(Boolean).length === 1);
  const margin = Math.min(...lines.map(({ cells }) => cells.findIndex(Boolean)));
  return lines.map(({ number, cells }) => ({
    number,
    cells: single ? cells.filter(Boolean) : cells.slice(margin),
  }));
}

function columnsNamedBy({ cells }: Line): Columns {
  const find = (key: keyof ProductRow): number =>
    cells.findIndex((cell) => FIELDS[key].heading.test(cell.replace(/\s*[:*]$/, '')));
  return { name: find('name'), sku: find('sku'), materials: find('materials') };
}

function withoutHeadings(lines: Line[]): { lines: Line[]; columns: Columns; notes: string[] } {
  const filled = (line: Line): number => line.cells.filter(Boolean).length;
  // Above a table's headings there may be a title, which fills one cell.
  const at = Math.max(
    0,
    lines.findIndex((line) => filled(line) > 1),
  );
  const headings = lines[at];
  const columns = headings && columnsNamedBy(headings);
  if (!headings || !columns || columns.name < 0 || lines.length === 1) {
    return { lines, columns: { name: 0, sku: 1, materials: 2 }, notes: [] };
  }
  const note =
    at === 0
      ? `Line ${headings.number} is read as headings.`
      : `Lines 1 to ${headings.number} are read as a title and headings.`;
  return { lines: lines.slice(at + 1), columns, notes: [note] };
}
