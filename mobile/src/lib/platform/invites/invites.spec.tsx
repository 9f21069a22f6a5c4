import { render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { createInvitePorts } from '.';

// jest-expo has no double of the clipboard's native module.
jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

const { clipboard, shareText, requestCameraPermission, QrScanner } = createInvitePorts();

describe('the clipboard', () => {
  it('reads back what was written', async () => {
    setStringAsync.mockImplementation(async (text) => {
      getStringAsync.mockResolvedValue(text);
      return true;
    });

    await clipboard.writeText('GALPI-CODE');

    expect(await clipboard.readText()).toBe('GALPI-CODE');
  });

  it('rejects a write that the system refuses', async () => {
    setStringAsync.mockResolvedValue(false);

    await expect(clipboard.writeText('GALPI-CODE')).rejects.toThrow('rejected the write');
  });
});

it('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await shareText('GALPI-CODE');

  expect(share).toHaveBeenCalledWith({ message: 'GALPI-CODE' });
});

it.each([true, false])('reports a camera permission with granted = %s', async (granted) => {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted });

  expect(await requestCameraPermission()).toBe(granted);
});

describe('the scanner', () => {
  const handlers = { onScan: jest.fn(), onError: jest.fn() };

  beforeEach(() => {
    render(<QrScanner {...handlers} />);
  });

  it('has the back camera look for QR codes only', () => {
    expect(screen.root.props).toMatchObject({
      facing: 'back',
      barcodeScannerEnabled: true,
      barcodeScannerSettings: { barcodeTypes: ['qr'] },
    });
  });

  it('passes on the text of a scanned code', () => {
    screen.root.props.onBarcodeScanned({ nativeEvent: { type: 'qr', data: 'GALPI-CODE' } });

    expect(handlers.onScan).toHaveBeenCalledWith('GALPI-CODE');
  });

  it('reports a camera that does not start', () => {
    screen.root.props.onMountError({ nativeEvent: { message: 'Camera in use' } });

    expect(handlers.onError).toHaveBeenCalledTimes(1);
  });
});
