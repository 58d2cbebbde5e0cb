import { useEffect, useState } from 'react';

/** The value once it has stopped changing. Values are compared as JSON. */
export function useSettled<Value>(value: Value, ms = 250): Value {
  const json = JSON.stringify([value]);
  const [settled, setSettled] = useState(json);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(json), ms);
    return () => clearTimeout(timer);
  }, [json, ms]);
  return (JSON.parse(settled) as [Value])[0];
}
