import { useEffect, useState } from 'react';

const pauseMs = 200;

/** A search field's text, and the `q` to ask for, which follows it once the typing pauses. */
export function useSearch() {
  const [text, setText] = useState('');
  const [q, setQ] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setQ(text.trim()), text ? pauseMs : 0);
    return () => clearTimeout(timer);
  }, [text]);

  return { q, clear: () => setText(''), field: { value: text, onChangeText: setText } };
}
