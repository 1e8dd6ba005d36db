import { flexRender, getCoreRowModel, useReactTable, type ColumnDef } from '@tanstack/react-table';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { keepFocusInTable } from '../../hooks/focus';

const CELL = 'stacked:p-0 columned:px-3 columned:first:pl-6 columned:last:pr-6';
const STACKED_ROW =
  'flex-wrap items-center gap-x-3 gap-y-1 stacked:flex stacked:px-4 stacked:py-3 sm:stacked:px-6';

interface TableProps<Row> {
  label: string;
  /** Memoised: new columns remount every cell, which drops the keyboard's focus. */
  columns: ColumnDef<Row>[];
  /** Each column's place when `stacked` and when `columned`, by its id. */
  columnClasses: Record<string, string>;
  rows: Row[];
  /** Takes the place of the column heads, which stacked rows do not have. */
  stackedHead?: ReactNode;
}

/** Where its columns would be too narrow, a row's cells are stacked instead. */
export function Table<Row extends { id: string }>({
  label,
  columns,
  columnClasses,
  rows,
  stackedHead,
}: TableProps<Row>) {
  // eslint-disable-next-line react-hooks/incompatible-library -- the console runs no React Compiler
  const table = useReactTable({
    columns,
    data: rows,
    getRowId: ({ id }) => id,
    getCoreRowModel: getCoreRowModel(),
    manualPagination: true,
  });
  return (
    <div className="relative overflow-x-auto [container-type:inline-size]">
      {stackedHead && (
        <div className="border-b bg-page/60 px-4 sm:px-6 columned:hidden">{stackedHead}</div>
      )}
      <table aria-label={label} className="w-full text-left">
        <thead className="border-b bg-page/60 text-xs uppercase tracking-wider text-muted stacked:hidden">
          <tr>
            {table.getFlatHeaders().map((header) => (
              <th
                key={header.id}
                scope="col"
                className={clsx(
                  CELL,
                  'h-11 whitespace-nowrap font-semibold',
                  columnClasses[header.id],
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
              ref={keepFocusInTable}
              className={clsx('hover:bg-page/60', STACKED_ROW)}
            >
              {row.getAllCells().map((cell) => (
                <td
                  key={cell.id}
                  className={clsx(CELL, 'columned:py-3', columnClasses[cell.column.id])}
                >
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
