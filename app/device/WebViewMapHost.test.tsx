import { fireEvent, screen } from '@testing-library/react-native';

import { WebViewMapHost } from './WebViewMapHost';
import type { PageMessage } from '../../map-page/protocol';
import { createLivePhone } from '../../tests/support/liveMeeting';
import { launchApp, pressControls, runAndSettle } from '../../tests/support/screens';

const mockPostMessage = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle, createElement } = jest.requireActual('react');
  return {
    WebView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return createElement('WebView', props);
    },
  };
});
jest.mock('expo-asset', () => ({
  Asset: class {
    static fromModule() {
      return { downloadAsync: async () => ({ localUri: 'file:///asset' }) };
    }
  },
}));
jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock('expo-file-system', () => ({
  FileMode: {},
  File: class {
    text = async () => '<html></html>';
    open = () => ({
      offset: 0,
      readBytes(length: number) {
        return Buffer.from('0123456789').subarray(this.offset, this.offset + length);
      },
    });
  },
}));

async function openWebViewMap() {
  await launchApp(createLivePhone(), { MapHost: WebViewMapHost });
  await pressControls(/^Friday dinner/);
  return screen.getByTestId('map-web-view');
}

/** Returns the app's last message after it has handled `message`. */
async function sendFromPage(message: PageMessage) {
  await fireEvent(screen.getByTestId('map-web-view'), 'message', {
    nativeEvent: { data: JSON.stringify(message) },
  });
  await runAndSettle();
  return JSON.parse(mockPostMessage.mock.lastCall[0]);
}

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'M2: after %s, a new WebView gets the markers and the camera',
  async (eventName) => {
    const firstWebView = await openWebViewMap();
    const camera = { lat: -34.9, lon: -56.1, zoom: 15 };
    await sendFromPage({ type: 'ready' });
    await sendFromPage({ type: 'gesture' });
    await sendFromPage({ type: 'cameraChange', camera });

    await fireEvent(firstWebView, eventName);

    expect(firstWebView).not.toBeOnTheScreen();
    expect(await sendFromPage({ type: 'ready' })).toMatchObject({
      lastCamera: camera,
      scene: { markers: { length: 2 }, cameraTargets: [] },
    });
  },
);

test('the page receives the bytes of the archive that it asks for', async () => {
  await openWebViewMap();

  const response = await sendFromPage({ type: 'readArchive', requestId: 7, offset: 2, length: 3 });

  expect(response).toEqual({ type: 'archiveBytes', requestId: 7, base64: btoa('234') });
});

test('the WebView refuses to navigate away from the page', async () => {
  const webView = await openWebViewMap();

  expect(webView.props.onShouldStartLoadWithRequest({ url: 'https://other.example/' })).toBe(false);
});
