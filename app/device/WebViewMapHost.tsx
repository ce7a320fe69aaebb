import { Asset } from 'expo-asset';
import { File, FileMode, type FileHandle } from 'expo-file-system';
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { MapHostProps } from './device';
import mapPageAsset from '../../map-page/dist/map-page.html';
import tileArchiveAsset from '../../region/dist/map.pmtiles';

// Web workers need a secure origin. The reserved name never resolves, and nothing requests it.
const PAGE_URL = 'https://map.nearly.invalid/';

interface MapAssets {
  html: string;
  archive: FileHandle;
}

let loadedAssets: MapAssets | undefined;

async function getAssetFile(assetId: number): Promise<File> {
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`asset (${name}) has no localUri`);
  return new File(localUri);
}

async function loadAssets(): Promise<MapAssets> {
  loadedAssets ??= {
    html: await (await getAssetFile(mapPageAsset)).text(),
    // The default mode needs write access, which the bundle of an iOS release build refuses.
    archive: (await getAssetFile(tileArchiveAsset)).open(FileMode.ReadOnly),
  };
  return loadedAssets;
}

export function WebViewMapHost({ ref, onMessage, onError }: MapHostProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  const [html, setHtml] = useState(loadedAssets?.html);
  const [mountCount, setMountCount] = useState(0);

  useEffect(() => {
    loadAssets().then((assets) => setHtml(assets.html), onError);
  }, [onError]);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => webViewRef.current?.postMessage(message),
      async readArchive(offset, length) {
        const { archive } = await loadAssets();
        archive.offset = offset;
        return archive.readBytes(length);
      },
    }),
    [],
  );

  // After the system kills its process, a WebView stays blank until it is replaced.
  function remountWebView(): void {
    setMountCount((count) => count + 1);
  }

  if (html === undefined) return null;
  return (
    <WebView
      key={mountCount}
      ref={webViewRef}
      testID="map-web-view"
      source={{ html, baseUrl: PAGE_URL }}
      // A URL outside the whitelist would open in the browser; this way it is refused instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL || url === 'about:blank'}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onError={onError}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
      autoManageStatusBarEnabled={false}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
