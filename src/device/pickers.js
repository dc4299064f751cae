/** Each picker resolves with `{uri, name, mime}`, where `uri` is a file URI, or null if cancelled. */
import {errorCodes, keepLocalCopy, pick, types} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {PERMISSIONS, RESULTS, check, request} from 'react-native-permissions';

async function pickWithDocumentPicker(type) {
  let document;
  try {
    [document] = await pick({type});
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }

  // Android returns a content URI, which the other libraries cannot all read.
  const [copy] = await keepLocalCopy({
    files: [{uri: document.uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return {
    uri: copy.localUri,
    name: document.name ?? 'Document',
    mime: document.type ?? 'application/octet-stream',
  };
}

export function pickDocument() {
  return pickWithDocumentPicker([types.pdf, types.images]);
}

export function pickSpreadsheet() {
  // Some Android providers report a CSV file with the legacy Excel type.
  return pickWithDocumentPicker([types.csv, types.xlsx, types.xls, types.plainText].flat());
}

function toPickedFile({didCancel, errorCode, errorMessage, assets}) {
  if (errorCode) {
    throw new Error(`image picker failed with ${errorCode}: ${errorMessage}`);
  }
  if (didCancel || !assets?.length) {
    return null;
  }
  return {uri: assets[0].uri, name: 'Photo.jpg', mime: assets[0].type ?? 'image/jpeg'};
}

export async function pickPhoto() {
  return toPickedFile(await launchImageLibrary({mediaType: 'photo'}));
}

export async function takePhoto() {
  return toPickedFile(await launchCamera({mediaType: 'photo'}));
}

/**
 * Resolves with whether `takePhoto` can be used. On iOS the image picker shows a black preview
 * instead of reporting a denied permission. Android's camera app needs no permission.
 */
export async function requestCameraAccess() {
  return Platform.OS !== 'ios' || (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.GRANTED;
}

export async function isCameraDenied() {
  return Platform.OS === 'ios' && (await check(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED;
}
