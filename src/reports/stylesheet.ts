import { Markup } from './markup';

/** Black, white and greys only. The height estimates in blocks.ts follow these sizes. */
export const REPORT_STYLESHEET = new Markup(`
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: none; color-scheme: only light; }
body { margin: 0; color: #000; background: #fff; overflow-wrap: anywhere;
  font: 11px/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  font-variant-numeric: tabular-nums; }
section { padding: 0 1px; }
section + section { break-before: page; page-break-before: always; }
header, footer { display: flex; gap: 14px; align-items: center; white-space: nowrap; }
header { height: 30px; margin-bottom: 12px; border-bottom: 2px solid #000; }
header b { font-size: 13px; letter-spacing: 1px; }
header span, footer span { flex: 1; overflow: hidden; text-overflow: ellipsis; }
header mark { padding: 3px 10px; color: #fff; background: #000; font-size: 13px; font-weight: 700; }
footer { height: 22px; margin-top: 10px; border-top: 1px solid #000; font-size: 10px; }
h1 { margin: 0 0 10px; font-size: 24px; }
h2 { margin: 0; padding: 13px 0 4px; font-size: 14px; }
p { margin: 0 0 5px; }
.kicker { margin: 0; font-size: 13px; font-weight: 600; color: #444; }
.answer { margin-bottom: 8px; padding: 10px 12px; border: 2px solid #000; border-radius: 8px; font-size: 12px; }
.answer strong { display: block; margin-bottom: 2px; font-size: 17px; }
.warning { display: flex; gap: 8px; padding: 5px 8px; border-radius: 6px; background: #e8e8e8; font-weight: 600; }
.warning b { flex: none; width: 14px; height: 14px; border-radius: 7px; color: #fff; background: #000; text-align: center; }
.tiles { display: flex; gap: 8px; margin-bottom: 8px; }
.tiles > div { flex: 1; padding: 7px 9px; border: 1px solid #888; border-radius: 8px; }
.tiles > .wide { flex: 2; }
.tiles strong { font-size: 17px; }
.tiles small { font-size: 12px; font-weight: 500; white-space: nowrap; }
.large > div { border: 2px solid #000; font-size: 15px; }
.large strong { font-size: 64px; white-space: nowrap; }
.large small { font-size: 20px; }
.drawing { display: flex; gap: 10px; margin-bottom: 8px; }
.drawing svg { flex: none; }
.drawing svg:first-child { border: 1px solid #888; border-radius: 8px; }
.signature { display: flex; gap: 16px; padding: 38px 0 6px; }
.signature div { flex: 1; padding-top: 2px; border-top: 1px solid #000; }
table { width: 100%; margin-bottom: 6px; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 2px 5px; border-bottom: 1px solid #ccc; text-align: left; vertical-align: top; white-space: pre-line; }
th { border-bottom-color: #000; vertical-align: bottom; }
.numeric { text-align: right; }
.strong td { background: #e8e8e8; font-weight: 700; }
.dimmed td { color: #666; font-style: italic; }
.blank td { height: 28px; border: 1px solid #888; }
tr, .answer, .tiles, .drawing, .signature { break-inside: avoid; }
`);
