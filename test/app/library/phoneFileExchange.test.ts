import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createPhoneFileExchange } from '@/services/phone/createPhoneFileExchange';

const mockHandle = { writeBytes: jest.fn(), close: jest.fn() };
const mockFile = { create: jest.fn(), open: () => mockHandle, bytes: jest.fn(), delete: jest.fn() };
const mockExportDirectory = { delete: jest.fn() };

jest.mock('expo-file-system', () => ({
    File: jest.fn(() => mockFile),
    Directory: jest.fn(() => mockExportDirectory),
    Paths: {},
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
    jest.clearAllMocks();
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'picked.json', size: 100 }] });
});

test('an oversized file is not read', async () => {
    expect(await createPhoneFileExchange().pickFile(99)).toEqual({ status: 'tooLarge' });
    expect(mockFile.bytes).not.toHaveBeenCalled();
});

test("iOS's temporary copy of a picked file is deleted, and Android's original is not", async () => {
    await createPhoneFileExchange().pickFile(100);

    expect(mockFile.delete).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});

test('an export writes its chunks in order as UTF-8', async () => {
    await createPhoneFileExchange().shareJsonFile('charts.json', ['["예시",', '"😀"]']);

    expect(Buffer.concat(mockHandle.writeBytes.mock.calls.flat()).toString('utf8')).toBe('["예시","😀"]');
});

test('a partly written export is not shared', async () => {
    mockHandle.writeBytes.mockImplementationOnce(() => {
        throw new Error('disk full');
    });

    await expect(createPhoneFileExchange().shareJsonFile('charts.json', ['[]'])).rejects.toThrow('disk full');

    expect(shareAsync).not.toHaveBeenCalled();
});

test('an export is deleted after sharing on iOS, and left for the receiving app on Android', async () => {
    const files = createPhoneFileExchange();
    mockExportDirectory.delete.mockClear();

    await files.shareJsonFile('charts.json', ['[]']);

    expect(mockExportDirectory.delete).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});

test('the exports of the previous run are deleted at start', () => {
    createPhoneFileExchange();

    expect(mockExportDirectory.delete).toHaveBeenCalledTimes(1);
});
