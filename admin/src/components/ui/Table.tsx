import { flexRender, getCoreRowModel, useReactTable, type ColumnDef } from '@tanstack/react-table';
import { clsx } from 'clsx';

const CELL = 'px-2 first:pl-4 last:pr-4 sm:px-3 sm:first:pl-6 sm:last:pr-6';

interface TableProps<Row> {
  label: string;
  /** Memoised: new columns remount every cell, which drops the keyboard's focus. */
  columns: ColumnDef<Row>[];
  /** Widths and breakpoints, by column id. */
  columnClasses?: Record<string, string>;
  /** On a narrow window the cells wrap under one another, instead of scrolling sideways. */
  wrapsRows?: boolean;
  rows: Row[];
  rowId: (row: Row) => string;
}

export function Table<Row>({
  label,
  columns,
  columnClasses,
  wrapsRows,
  rows,
  rowId,
}: TableProps<Row>) {
  // eslint-disable-next-line react-hooks/incompatible-library -- the console runs no React Compiler
  const table = useReactTable({
    columns,
    data: rows,
    getRowId: rowId,
    getCoreRowModel: getCoreRowModel(),
    manualPagination: true,
  });
  return (
    <div className="relative overflow-x-auto">
      <table aria-label={label} className="w-full text-left">
        <thead
          className={clsx(
            'border-b bg-page/60 text-xs uppercase tracking-wider text-muted',
            wrapsRows && 'max-md:hidden',
          )}
        >
          <tr>
            {table.getFlatHeaders().map((header) => (
              <th
                key={header.id}
                scope="col"
                className={clsx(
                  CELL,
                  'h-11 whitespace-nowrap font-semibold',
                  columnClasses?.[header.id],
                )}
              >
                {flexRender(header.column.columnDef.header, header.getContext())}
              </th>
            ))}
          </tr>
        </thead>
        <tbody className="divide-y">
          {table.getRowModel().rows.map((row) => (
            <tr
              key={row.id}
              className={clsx('hover:bg-page/60', wrapsRows && 'flex-wrap max-md:flex')}
            >
              {row.getAllCells().map((cell) => (
                <td key={cell.id} className={clsx(CELL, 'py-3', columnClasses?.[cell.column.id])}>
                  {flexRender(cell.column.columnDef.cell, cell.getContext())}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
