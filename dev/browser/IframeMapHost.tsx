import { Asset } from 'expo-asset';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';

import type { MapHostProps } from '../../app/device/device';
import mapPageAsset from '../../map-page/dist/map-page.html';
import tileArchiveAsset from '../../region/dist/map.pmtiles';

/** What react-native-webview injects into the page. */
const BRIDGE_SCRIPT =
  "<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };</script>";

const pageHtml = fetch(Asset.fromModule(mapPageAsset).uri)
  .then((response) => response.text())
  .then((html) => html.replace('<script>', `${BRIDGE_SCRIPT}<script>`));
const tileArchive = fetch(Asset.fromModule(tileArchiveAsset).uri).then((response) =>
  response.arrayBuffer(),
);

export function IframeMapHost({ ref, onMessage, onError }: MapHostProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [html, setHtml] = useState<string>();

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, '*'),
      readArchive: async (offset, length) =>
        new Uint8Array((await tileArchive).slice(offset, offset + length)),
    }),
    [],
  );

  useEffect(() => {
    pageHtml.then(setHtml, onError);
  }, [onError]);

  const forwardMessage = useEffectEvent((event: MessageEvent) => {
    if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
  });
  useEffect(() => {
    const controller = new AbortController();
    window.addEventListener('message', (event) => forwardMessage(event), {
      signal: controller.signal,
    });
    return () => controller.abort();
  }, []);

  return (
    html && (
      <iframe
        ref={frameRef}
        title="Map"
        srcDoc={html}
        style={{ flex: 1, minHeight: 0, border: 0 }}
      />
    )
  );
}
