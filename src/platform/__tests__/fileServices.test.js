import { Camera } from 'expo-camera';
import { createFileServices } from '../fileServices';

jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

const { requestCameraPermission } = createFileServices();

afterEach(() => jest.clearAllMocks());

test('a granted camera permission is not requested again', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await requestCameraPermission()).toBe(true);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test.each([true, false])(
  'a permission prompt that is answered %s decides the result',
  async (granted) => {
    Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: false });
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });

    expect(await requestCameraPermission()).toBe(granted);
  },
);
