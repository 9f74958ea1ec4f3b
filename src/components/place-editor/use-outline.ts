import { useState } from 'react';

import type { Position } from '@/lib/api/types';
import { toLonLat, type LonLat } from '@/lib/geometry/position';
import { playSelectionHaptic } from '@/lib/haptics';

export interface Outline {
  vertices: LonLat[];
  /** The vertex that the next press on the map moves. */
  selectedIndex: number | null;
  canUndo: boolean;
  /** Moves the selected vertex there, or else adds one. */
  placeVertex: (position: Position) => void;
  moveVertex: (index: number, position: Position) => void;
  toggleSelection: (index: number) => void;
  undo: () => void;
  clear: () => void;
}

/** The drawing operations on `vertices`. Undo also reverts a move and a clear. */
export function useOutline(vertices: LonLat[], onChange: (vertices: LonLat[]) => void): Outline {
  const [history, setHistory] = useState<LonLat[][]>([]);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  function applyChange(changedVertices: LonLat[], changedHistory = [...history, vertices]): void {
    playSelectionHaptic();
    setHistory(changedHistory);
    setSelectedIndex(null);
    onChange(changedVertices);
  }

  function moveVertex(movedIndex: number, position: Position): void {
    applyChange(
      vertices.map((vertex, index) => (index === movedIndex ? toLonLat(position) : vertex)),
    );
  }

  return {
    vertices,
    selectedIndex,
    canUndo: history.length > 0 || vertices.length > 0,
    placeVertex(position) {
      if (selectedIndex === null) applyChange([...vertices, toLonLat(position)]);
      else moveVertex(selectedIndex, position);
    },
    moveVertex,
    toggleSelection: (index) => setSelectedIndex(index === selectedIndex ? null : index),
    // An outline from a stored draft has no history, so it loses its last vertex.
    undo: () => applyChange(history.at(-1) ?? vertices.slice(0, -1), history.slice(0, -1)),
    clear: () => applyChange([]),
  };
}
