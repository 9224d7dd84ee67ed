import type { InkName, Tool, WidthName } from '../../drawing/tool-settings';

export const TOOL_OPTIONS: { value: Tool; label: string }[] = [
  { value: 'pen', label: 'Pen' },
  { value: 'shot', label: 'Shot' },
  { value: 'run', label: 'Run' },
  { value: 'ourSide', label: 'Us' },
  { value: 'theirSide', label: 'Them' },
  { value: 'ball', label: 'Ball' },
  { value: 'eraser', label: 'Eraser' },
];

export const TOOL_HINTS: Record<Tool, string> = {
  pen: 'Draw or write',
  shot: 'Drag to aim',
  run: 'Drag to run',
  ourSide: 'Tap to place',
  theirSide: 'Tap to place',
  ball: 'Tap to place',
  eraser: 'Rub out ink',
};

export const INK_OPTIONS: { value: InkName; label: string }[] = [
  { value: 'navy', label: 'Navy' },
  { value: 'red', label: 'Red' },
  { value: 'blue', label: 'Blue' },
  { value: 'purple', label: 'Purple' },
];

export const WIDTH_OPTIONS: { value: WidthName; label: string }[] = [
  { value: 'thin', label: 'Thin' },
  { value: 'medium', label: 'Medium' },
  { value: 'thick', label: 'Thick' },
];
