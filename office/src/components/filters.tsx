import { mdiChevronDown, mdiMagnify } from '@mdi/js';
import { memo, type ReactNode, type RefObject, useEffect, useRef } from 'react';
import { useAddress } from '../store/use-address';
import { LAST_DAY } from './form';
import { Icon } from './Icon';

const PILL =
  'flex shrink-0 items-center gap-2 rounded-full border border-input-line bg-white text-label outline-2 outline-offset-2 outline-frozen focus-within:outline [&_*]:outline-none';

const TYPING_PAUSE_MS = 250;

/** An input follows the address, except while it is typed in: what is half typed is not in the address yet. */
function useFollowing(value: string): RefObject<HTMLInputElement | null> {
  const input = useRef<HTMLInputElement>(null);
  useEffect(() => {
    if (input.current && input.current !== document.activeElement) input.current.value = value;
  }, [value]);
  return input;
}

interface SearchProps {
  hint: string;
  /** With this, the search happens on Enter. Without it, it goes into the address as it is typed. */
  onEnter?: (typed: string) => void;
}

/** The "/" key puts the cursor here. */
export function SearchBox({ hint, onEnter }: SearchProps): ReactNode {
  const address = useAddress();
  const input = useFollowing(address.text('q') ?? '');
  const pause = useRef<number>(undefined);

  useEffect(() => {
    function jumpHere(event: KeyboardEvent): void {
      if (event.key !== '/' || (event.target as Element).closest('input, textarea, select, dialog')) return;
      event.preventDefault();
      input.current?.focus();
    }
    addEventListener('keydown', jumpHere);
    return () => {
      removeEventListener('keydown', jumpHere);
      clearTimeout(pause.current);
    };
  }, [input]);

  function searchSoon(typed: string): void {
    clearTimeout(pause.current);
    pause.current = window.setTimeout(() => address.change({ q: typed.trim() }), TYPING_PAUSE_MS);
  }

  return (
    <label className={`${PILL} h-11 w-[320px] px-[18px] xl:w-[380px]`}>
      <Icon path={mdiMagnify} className="text-muted" />
      <input
        ref={input}
        type="search"
        aria-label="Search"
        aria-keyshortcuts="/"
        placeholder={hint}
        maxLength={100}
        className="h-full flex-1 bg-transparent placeholder:text-muted"
        onChange={({ target }) => !onEnter && searchSoon(target.value)}
        onKeyDown={({ key, currentTarget }) => key === 'Enter' && onEnter?.(currentTarget.value.trim())}
      />
    </label>
  );
}

interface FilterProps {
  /** Its name in the address. */
  name: string;
  label: string;
}

/** Labels by value. The first is chosen when the address names none. */
type Options = { options: Record<string, string> };

function useChosen({ name, options }: FilterProps & Options): [string | undefined, (value: string) => void] {
  const address = useAddress();
  const values = Object.keys(options);
  return [address.choice(name, values) ?? values[0], (value) => address.change({ [name]: value })];
}

export function Tabs(props: FilterProps & Options): ReactNode {
  const [chosen, choose] = useChosen(props);
  return (
    <div role="group" aria-label={props.label} className="flex w-fit shrink-0 rounded-full bg-tile p-1">
      {Object.entries(props.options).map(([value, label]) => (
        <button
          key={value}
          type="button"
          aria-pressed={value === chosen}
          onClick={() => choose(value)}
          className="h-8 rounded-full px-4 text-label font-medium text-slate hover:bg-chip aria-pressed:bg-ink aria-pressed:text-white"
        >
          {label}
        </button>
      ))}
    </div>
  );
}

interface SelectProps extends Options {
  label: string;
  chosen?: string;
  onChoose(value: string): void;
}

const OptionList = memo(function OptionList({ options }: Options): ReactNode {
  return Object.entries(options).map(([value, text]) => (
    <option key={value} value={value}>
      {text}
    </option>
  ));
});

export function Select({ label, options, chosen, onChoose }: SelectProps): ReactNode {
  return (
    <div className={`${PILL} relative h-10`}>
      <select
        aria-label={label}
        value={chosen}
        onChange={({ target }) => onChoose(target.value)}
        className="h-full max-w-64 cursor-pointer appearance-none truncate bg-transparent pl-4 pr-9"
      >
        <OptionList options={options} />
      </select>
      <Icon path={mdiChevronDown} size={18} className="pointer-events-none absolute right-3" />
    </div>
  );
}

export function SelectFilter(props: FilterProps & Options): ReactNode {
  const [chosen, choose] = useChosen(props);
  return <Select {...props} chosen={chosen} onChoose={choose} />;
}

function DayFilter({ name, label, initial }: FilterProps & { initial?: string }): ReactNode {
  const address = useAddress();
  const day = address.text(name) ?? initial ?? '';
  const input = useFollowing(day);
  return (
    <label className={`${PILL} h-10 pl-4 pr-3`}>
      <span className="text-muted">{label}</span>
      <input
        ref={input}
        type="date"
        min="2000-01-01"
        max={LAST_DAY}
        className="w-[116px] bg-transparent"
        onChange={({ target }) => target.validity.valid && address.change({ [name]: target.value })}
        onBlur={({ target }) => (target.value = day)}
      />
    </label>
  );
}

export function DaysFilter({ from, to }: { from?: string; to?: string }): ReactNode {
  return (
    <div className="flex gap-2">
      <DayFilter name="from" label="From" initial={from} />
      <DayFilter name="to" label="To" initial={to} />
    </div>
  );
}
