import {act, render} from '@testing-library/react-native';
import {SignaturePad} from './SignaturePad';

const mockPage = {props: undefined, injectJavaScript: jest.fn()};

jest.mock('react-native-webview', () => ({
  WebView(props) {
    mockPage.props = props;
    props.ref.current = mockPage;
    return null;
  },
}));

const post = (data: string) =>
  act(() => mockPage.props.onMessage({nativeEvent: {data}}));

test('each stroke ends with the points and the picture of everything drawn', () => {
  const [onStrokeStart, onStrokeEnd] = [jest.fn(), jest.fn()];
  render(
    <SignaturePad
      accessibilityLabel="Signature"
      {...{onStrokeStart, onStrokeEnd}}
    />,
  );

  post('BEGIN');
  expect(onStrokeStart).toHaveBeenCalledTimes(1);
  post('END');
  expect(mockPage.injectJavaScript.mock.calls.join()).toMatch(
    /getData.*readSignature/,
  );
  post(JSON.stringify([{color: 'black', points: [{x: 1, y: 2, time: 9}]}]));
  post('data:image/png;base64,AAAA');

  expect(onStrokeEnd.mock.calls).toEqual([
    [{pngBase64: 'AAAA', strokes: [[{x: 1, y: 2}]]}],
  ]);
});
