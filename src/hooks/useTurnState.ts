import { useState } from 'react';

/** State that starts afresh with each item, for screens that must stay mounted to keep the keyboard up. */
export function useTurnState<Value>(turnKey: string, initial: Value): [Value, (value: Value) => void] {
  const [held, setHeld] = useState({ turnKey, value: initial });
  return [held.turnKey === turnKey ? held.value : initial, (value) => setHeld({ turnKey, value })];
}
