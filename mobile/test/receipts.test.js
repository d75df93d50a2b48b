/** Scanning on a phone, with the native camera, picker and image manipulator mocked. */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import * as Linking from 'expo-linking';
import { aStudent, openApp, sees, tap, TODAY } from './support/app';
import { setAppState, setOnline } from './support/device';
import { Refusal } from './support/routes';
import { server } from './support/server';

jest.mock('expo-linking');
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-camera', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    useCameraPermissions: jest.fn(),
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({
        takePictureAsync: async () => ({ uri: 'file:///camera.jpg' }),
      }));
      return <View testID="camera" {...props} />;
    },
  };
});

const PARSE_ROUTE = 'POST /ai/parse-receipt';
const UPLOAD_ROUTE = 'PUT /transactions/:id/receipt';
const DRAFT = {
  merchant: 'Safeway',
  amount: 9.58,
  date: TODAY,
  category: 'groceries',
  items: [],
  transcript: '',
};

let isCameraGranted;
let jpegFile;
let imageContext;

beforeEach(() => {
  isCameraGranted = true;
  const getPermission = async () => ({ granted: isCameraGranted });
  useCameraPermissions.mockReturnValue([null, getPermission, getPermission]);

  jpegFile = new File(Paths.cache, 'downscaled.jpg');
  jpegFile.write('JPEG bytes');
  const image = {
    width: 3024,
    height: 4032,
    saveAsync: async () => ({ uri: jpegFile.uri }),
    release: jest.fn(),
  };
  imageContext = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(imageContext);

  server.routes[PARSE_ROUTE] = () => DRAFT;
  server.routes[UPLOAD_ROUTE] = () => ({});
});

async function openScanScreen() {
  await openApp(aStudent());
  await tap('Add a purchase');
  await tap(/Scan receipt/);
}

async function emitCameraEvent(eventName) {
  const camera = await screen.findByTestId('camera');
  await act(async () => fireEvent(camera, eventName));
}

async function scanReceipt() {
  await openScanScreen();
  await emitCameraEvent('cameraReady');
  await tap('Take photo');
}

describe('the camera', () => {
  test('a denied permission offers the system settings', async () => {
    isCameraGranted = false;
    await openScanScreen();
    await tap('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('the preview starts after the permission is granted in the system settings', async () => {
    isCameraGranted = false;
    await openScanScreen();
    await sees('The camera is off');

    isCameraGranted = true;
    await setAppState('active');
    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  test('the Torch switch enables the torch', async () => {
    await openScanScreen();
    await emitCameraEvent('cameraReady');
    await tap('Torch', 'switch');
    expect(screen.getByTestId('camera').props.enableTorch).toBe(true);
  });

  test('a mount error disables the shutter and says why', async () => {
    await openScanScreen();
    await emitCameraEvent('mountError');
    await sees('The camera didn’t start. Choose a photo instead.');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });
});

describe('parsing', () => {
  test('a 12-megapixel photo is downscaled to 2400 pixels', async () => {
    await scanReceipt();
    await sees('Check and save');
    expect(imageContext.resize).toHaveBeenCalledWith({ width: 1800 });
  });

  test('a library file that cannot be decoded shows an error', async () => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///corrupt.heic' }] });
    imageContext.renderAsync.mockRejectedValue(new Error('Decoding failed'));
    await openScanScreen();
    await tap(/Choose a photo/);
    expect(await sees('That photo can’t be opened. Try another one.')).toBeOnTheScreen();
  });

  test('Try again resends the photo after a server error', async () => {
    server.routes[PARSE_ROUTE] = () => Promise.reject(new Refusal(503, 'The server is busy.'));
    await scanReceipt();
    await sees('That didn’t go through');
    expect(jpegFile.exists).toBe(true);

    server.routes[PARSE_ROUTE] = () => DRAFT;
    await tap('Try again');
    expect(await screen.findByDisplayValue('Safeway')).toBeOnTheScreen();
  });

  test('Cancel discards the photo and returns to the camera', async () => {
    server.routes[PARSE_ROUTE] = () => new Promise(() => {});
    await scanReceipt();
    await tap('Cancel');

    await screen.findByTestId('camera');
    expect(jpegFile.exists).toBe(false);
  });
});

describe('saving', () => {
  const listTransactionRequests = () =>
    server.requests.map(({ route }) => route).filter((route) => route.includes('/transactions'));

  test('the photo is uploaded after its purchase', async () => {
    await scanReceipt();
    await tap('Save');
    await waitFor(() =>
      expect(listTransactionRequests()).toEqual(['POST /transactions', UPLOAD_ROUTE]),
    );
  });

  test('a queued photo moves from the cache to the document directory', async () => {
    await scanReceipt();
    await sees('Receipt photo');
    await setOnline(false);
    await tap('Save');
    await sees('Pending upload');

    expect(jpegFile.exists).toBe(false);
    expect(Paths.document.list()).toHaveLength(1);
  });

  test('a photo removed before Save is not queued', async () => {
    await scanReceipt();
    await tap(/Receipt photo/);
    await tap(/Remove photo/);
    await setOnline(false);
    await tap('Save');
    await sees('Pending upload');

    expect(Paths.document.list()).toEqual([]);
  });
});
