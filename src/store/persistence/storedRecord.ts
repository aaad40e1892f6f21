import type { KeyValueStorage } from '../../device/storage';
import type { Trouble } from '../storageSlice';
import { FORMAT_VERSION, textOfRecord, type RecordFormat } from './format';

async function tryTwice<Result>(action: () => Promise<Result>): Promise<Result> {
  try {
    return await action();
  } catch {
    return action();
  }
}

function parseObject(text: string): Record<string, unknown> | undefined {
  try {
    const json: unknown = JSON.parse(text);
    return json && typeof json === 'object' ? (json as Record<string, unknown>) : undefined;
  } catch {
    return undefined;
  }
}

/** One key of storage. It never writes over anything that it has not read and understood, or kept a copy of. */
export class StoredRecord<Value> {
  value: Value;
  trouble: Trouble | undefined;
  /** What the key holds, as far as is known; undefined until it has been read. */
  private text: string | null | undefined;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly format: RecordFormat<Value>,
    private readonly onTrouble: (trouble: Trouble) => void,
  ) {
    this.value = format.empty;
  }

  get isWritable(): boolean {
    return this.text !== undefined && this.trouble !== 'newer';
  }

  /** True where the key holds something other than what was last read or written here. */
  async read(): Promise<boolean> {
    let text: string | null;
    try {
      text = await tryTwice(() => this.storage.getItem(this.format.key));
    } catch {
      this.text = undefined;
      this.report('unreadable');
      return false;
    }
    if (text === this.text) return false;
    this.text = text;
    this.trouble = undefined;
    this.value = text === null ? this.format.empty : this.decode(text);
    return true;
  }

  async write(value: Value): Promise<void> {
    const { key } = this.format;
    if (!this.isWritable) throw new Error(`${key} must not be overwritten`);
    const damaged = this.trouble === 'damaged' && this.text;
    if (damaged) await tryTwice(() => this.storage.setItem(`${key}.damaged.${Date.now()}`, damaged));
    this.trouble = undefined;
    const text = textOfRecord(this.format, value);
    await tryTwice(() => this.storage.setItem(key, text));
    this.text = text;
    this.value = value;
  }

  private decode(text: string): Value {
    const json = parseObject(text);
    let isDamaged = json?.version !== FORMAT_VERSION;
    const value = this.format.decode(json ?? this.format.salvage?.(text) ?? {}, () => (isDamaged = true));
    if (Number(json?.version) > FORMAT_VERSION) this.report('newer');
    else if (isDamaged) this.report('damaged');
    return value;
  }

  private report(trouble: Trouble): void {
    if (trouble !== this.trouble) this.onTrouble(trouble);
    this.trouble = trouble;
  }
}
