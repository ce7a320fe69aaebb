import { fromByteArray } from 'base64-js';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import type { AppMessage, MapCamera, MapScene, PageMessage } from '../../../map-page/protocol';
import type { MapHostHandle, MapHostProps } from '../../device/device';

export interface MapListeners {
  onGesture?: () => void;
  onCameraChange?: (camera: MapCamera) => void;
  /** `markerIds` is empty for the map itself, and has several entries for a group. */
  onPress?: (markerIds: string[]) => void;
}

interface MapBridge {
  pageState: 'loading' | 'drawn' | 'failed';
  hostProps: MapHostProps;
  reloadPage: () => void;
}

/** Keeps the map page supplied with `scene` and tiles, also after the page has restarted. */
export function useMapBridge(scene: MapScene, listeners: MapListeners): MapBridge {
  const hostRef = useRef<MapHostHandle>(null);
  const lastCamera = useRef<MapCamera>(undefined);
  const sentSceneJson = useRef<string>(undefined);
  const [pageState, setPageState] = useState<MapBridge['pageState']>('loading');

  function sendMessage(message: AppMessage): void {
    hostRef.current?.postMessage(JSON.stringify(message));
  }

  function sendScene(): void {
    sentSceneJson.current = JSON.stringify(scene);
    sendMessage({ type: 'scene', scene, lastCamera: lastCamera.current });
  }

  useLayoutEffect(() => {
    const isPageReady = sentSceneJson.current !== undefined;
    if (isPageReady && sentSceneJson.current !== JSON.stringify(scene)) sendScene();
  });

  const markFailed = useCallback(() => setPageState('failed'), []);

  function handleMessage(json: string): void {
    const message: PageMessage = JSON.parse(json);
    switch (message.type) {
      case 'ready':
        return sendScene();
      case 'drawn':
      case 'failed':
        return setPageState(message.type);
      case 'gesture':
        return listeners.onGesture?.();
      case 'press':
        return listeners.onPress?.(message.markerIds);
      case 'cameraChange':
        lastCamera.current = message.camera;
        return listeners.onCameraChange?.(message.camera);
      case 'readArchive': {
        const { requestId, offset, length } = message;
        hostRef.current?.readArchive(offset, length).then((bytes) => {
          sendMessage({ type: 'archiveBytes', requestId, base64: fromByteArray(bytes) });
        }, markFailed);
      }
    }
  }

  return {
    pageState,
    hostProps: { ref: hostRef, onMessage: handleMessage, onError: markFailed },
    reloadPage: () => setPageState('loading'),
  };
}
