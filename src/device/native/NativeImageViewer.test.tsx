import { render, screen } from '@testing-library/react-native';
import { Image, Platform, Text } from 'react-native';

import { NativeImageViewer } from './NativeImageViewer';

// The preset's mock omits the platform code that forwards the headers to the native view.
jest.unmock('react-native/Libraries/Image/Image');

const headers = { Authorization: 'Bearer token-1' };
const firstImage = { uri: 'https://team.example/attachments/1', headers };
const secondImage = { uri: 'https://team.example/attachments/2', headers };

function renderViewer() {
  render(
    <NativeImageViewer
      images={[firstImage, secondImage]}
      initialIndex={1}
      backgroundColor="black"
      onClose={jest.fn()}
      renderHeader={(imageIndex) => <Text>Header {imageIndex}</Text>}
      renderFooter={(imageIndex) => <Text>Footer {imageIndex}</Text>}
    />,
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Image, 'getSizeWithHeaders').mockImplementation();
});

it('renders the slots for the initial image', () => {
  renderViewer();

  expect(screen.getByText('Header 1')).toBeOnTheScreen();
  expect(screen.getByText('Footer 1')).toBeOnTheScreen();
});

it('measures the image with the request headers', () => {
  renderViewer();

  expect(Image.getSizeWithHeaders).toHaveBeenCalledWith(
    secondImage.uri,
    headers,
    expect.any(Function),
    expect.any(Function),
  );
});

it('loads the image with the request headers', () => {
  renderViewer();

  const [nativeImage] = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && 'source' in props,
  );
  // Android's native view reads the `headers` prop; the iOS one reads them from the source.
  const { props } = nativeImage!;
  expect(Platform.OS === 'android' ? props.headers : [props.source].flat()[0].headers).toEqual(
    headers,
  );
});
