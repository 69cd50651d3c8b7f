import type { Page } from '@frostlane/core';
import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { type MouseEvent, type ReactNode, useRef } from 'react';
import { Link, useNavigate } from 'react-router';
import type { Paged } from '../store/use-paged';
import { IconButton } from './Button';
import { CARD } from './Card';
import { Empty, type EmptyLook, Pending } from './states';

export interface Column<Item> {
  heading: string;
  cell(item: Item): ReactNode;
  /** Its width or alignment. Columns with no width share what is left. */
  className?: string;
}

interface TableProps<Item> {
  name: string;
  list: Paged<Page<Item>>;
  columns: (Column<NoInfer<Item>> | false)[];
  empty: EmptyLook;
  /** The first cell becomes a link there, and a click anywhere else on the row follows it. */
  linkTo?: (item: Item) => string;
}

const CELL = 'px-2 text-start first:pl-[18px] last:pr-[18px]';

function Rows<Item extends { id: string }>({
  items,
  name,
  linkTo,
  ...table
}: TableProps<Item> & { items: Item[] }): ReactNode {
  const navigate = useNavigate();
  const columns = table.columns.filter((column) => column !== false);

  function follow({ target }: MouseEvent, item: Item): void {
    const isOwnClick = (target as Element).closest('a, button, dialog') || getSelection()?.toString();
    if (linkTo && !isOwnClick) void navigate(linkTo(item));
  }

  return (
    <table
      aria-label={name}
      aria-busy={!table.list.data}
      className="w-full table-fixed text-label aria-busy:opacity-60"
    >
      <thead>
        <tr className="h-10 bg-tile text-caption text-muted">
          {columns.map(({ heading, className = '' }) => (
            <th key={heading} className={`font-medium ${CELL} ${className}`}>
              {heading}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {items.map((item) => (
          <tr
            key={item.id}
            onClick={(event) => follow(event, item)}
            className={`h-14 border-t ${linkTo ? 'cursor-pointer focus-within:bg-brand-tint hover:bg-brand-tint' : ''}`}
          >
            {columns.map(({ heading, cell, className = '' }, index) => (
              <td key={heading} className={`py-2 ${CELL} ${className}`}>
                {linkTo && index === 0 ? (
                  <Link to={linkTo(item)} className="block rounded font-semibold">
                    {cell(item)}
                  </Link>
                ) : (
                  cell(item)
                )}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

export function Table<Item extends { id: string }>(props: TableProps<Item>): ReactNode {
  const { data, earlier, error, pageNumber, goBack, goOn } = props.list;
  const frame = useRef<HTMLDivElement>(null);

  function body(): ReactNode {
    const items = (error ? data : (data ?? earlier))?.items ?? [];
    if (items.length > 0) return <Rows {...props} items={items} />;
    return data ? <Empty {...props.empty} /> : <Pending read={props.list} />;
  }

  function turn(go: () => void): void {
    go();
    frame.current?.querySelector('thead')?.scrollIntoView({ block: 'nearest' });
  }

  return (
    <div ref={frame} className={`${CARD} overflow-hidden`}>
      {body()}
      {(goBack ?? goOn) && (
        <nav
          aria-label={`Pages of ${props.name}`}
          className="flex items-center justify-end gap-3 border-t px-[18px] py-2.5"
        >
          <IconButton icon={mdiChevronLeft} label="Previous page" onClick={goBack && (() => turn(goBack))} />
          <span className="text-label text-muted">Page {pageNumber}</span>
          <IconButton icon={mdiChevronRight} label="Next page" onClick={goOn && (() => turn(goOn))} />
        </nav>
      )}
    </div>
  );
}

/** A cell's text, and a quieter line under it. What is cut off shows on hover. */
export function Lines({ first, second }: { first: string | null; second?: string | null }): ReactNode {
  return [first, second].map(
    (text, index) =>
      text && (
        <p key={index} title={text} className={index ? 'text-caption font-normal text-muted' : ''}>
          <bdi className="inline-block max-w-full truncate align-top">{text}</bdi>
        </p>
      ),
  );
}
