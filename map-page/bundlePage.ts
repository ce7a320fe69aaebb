import path from 'node:path';

import { buildSync } from 'esbuild';
import * as ionicons from 'ionicons/icons';

import { PLACE_ICON_NAMES } from '../domain/placeCategory';

// The page can reach nothing: its script, worker and styles are inline.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline' blob:; worker-src blob:; " +
  "style-src 'unsafe-inline'; img-src data: blob:";

/** Ionicons exports each icon as a data URL under its camel-case name. */
function getIconSvg(iconName: string): string {
  const exportName = iconName.replace(/-(.)/g, (_match, letter: string) => letter.toUpperCase());
  const dataUrl = ionicons[exportName as keyof typeof ionicons];
  return dataUrl.slice(dataUrl.indexOf('<svg'));
}

const iconSvgByName = Object.fromEntries(
  [...PLACE_ICON_NAMES, 'pause', 'checkmark'].map((iconName) => [iconName, getIconSvg(iconName)]),
);

export function bundleFile(entryPath: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari16.4', 'chrome100'],
    define: { ICON_SVG_BY_NAME: JSON.stringify(iconSvgByName) },
  });
  return outputFiles.map((file) => file.text).join('');
}

/** Returns one self-contained HTML document that runs `scriptPath`. */
export function bundlePage(scriptPath: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>Map</title>
<style>${bundleFile(path.join(__dirname, 'page.css'))}</style>
<div id="map"></div>
<script>${bundleFile(scriptPath)}</script>
</html>
`;
}
