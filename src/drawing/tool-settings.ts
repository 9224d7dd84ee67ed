import type { Stroke, StrokeTool } from '../core/drawings';
import { INK_COLORS, STROKE_WIDTHS } from './palette';

export type Tool = 'pen' | StrokeTool;
export type InkName = keyof typeof INK_COLORS;
export type WidthName = keyof typeof STROKE_WIDTHS;
export type StrokeStyle = Omit<Stroke, 'points'>;

export interface ToolOptions {
  ink: InkName;
  width: WidthName;
}

export interface ToolSettings {
  tool: Tool;
  options: Record<Tool, ToolOptions>;
}

const ERASER_WIDTH_FACTOR = 6;

/** Each tool keeps its own ink, so a play is colour-coded without a tap on the palette. */
export const DEFAULT_TOOL_SETTINGS: ToolSettings = {
  tool: 'pen',
  options: {
    pen: { ink: 'navy', width: 'medium' },
    shot: { ink: 'navy', width: 'medium' },
    run: { ink: 'blue', width: 'medium' },
    ourSide: { ink: 'blue', width: 'medium' },
    theirSide: { ink: 'red', width: 'medium' },
    ball: { ink: 'navy', width: 'medium' },
    eraser: { ink: 'navy', width: 'medium' },
  },
};

function updateOptions(settings: ToolSettings, change: Partial<ToolOptions>): ToolSettings {
  const { tool, options } = settings;
  return { tool, options: { ...options, [tool]: { ...options[tool], ...change } } };
}

/** The eraser has no ink, so choosing one returns to the pen. */
export function selectInk(settings: ToolSettings, ink: InkName): ToolSettings {
  const tool = settings.tool === 'eraser' ? 'pen' : settings.tool;
  return updateOptions({ ...settings, tool }, { ink });
}

export function selectWidth(settings: ToolSettings, width: WidthName): ToolSettings {
  return updateOptions(settings, { width });
}

export function getStrokeStyle({ tool, options }: ToolSettings): StrokeStyle {
  const color = INK_COLORS[options[tool].ink];
  const width = STROKE_WIDTHS[options[tool].width];
  if (tool === 'pen') return { color, width };
  return { color, width: tool === 'eraser' ? width * ERASER_WIDTH_FACTOR : width, tool };
}
