import {useState} from 'react';

/**
 * Limits items to initialCount until the list is expanded. hiddenCount is 0 when
 * the list needs no button, which would take as much room as one hidden item.
 */
export function useCollapsibleList(items, initialCount) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = items.length > initialCount + 1;

  return {
    visibleItems:
      isCollapsible && !isExpanded ? items.slice(0, initialCount) : items,
    hiddenCount: isCollapsible ? items.length - initialCount : 0,
    isExpanded,
    setIsExpanded,
  };
}
