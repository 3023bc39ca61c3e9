import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/**
 * Returns a function that gives equal content the same id. A retry then creates no duplicate, and
 * content that was edited after a lost response is not mistaken for a retry.
 */
export function useContentId(): (content: object) => string {
  const [idsByContent] = useState(() => new Map<string, string>());

  return (content) => {
    const serializedContent = JSON.stringify(content);
    const id = idsByContent.get(serializedContent) ?? randomUUID();
    idsByContent.set(serializedContent, id);
    return id;
  };
}
