import {useDispatch} from 'react-redux';
import {useDevice} from '../context/DeviceContext';
import {useOverlays} from '../context/OverlayContext';
import {storePickedFile} from '../store/fileActions';

export const FILE_SOURCES = [
  {value: 'files', label: 'Files', icon: 'folder-open-outline'},
  {value: 'photos', label: 'Photos', icon: 'images-outline'},
  {value: 'camera', label: 'Camera', icon: 'camera-outline'},
];

/** Returns `pickFile(source?)`, which resolves with a stored file, or null if cancelled. */
export function useFilePicker() {
  const {pickers, showToast} = useDevice();
  const {chooseOption} = useOverlays();
  const dispatch = useDispatch();

  async function takePhotoOrPickDocument() {
    if (await pickers.requestCameraAccess()) {
      return pickers.takePhoto();
    }
    showToast({
      title: 'Camera access is off',
      text: 'Choose a file instead, or allow it in Settings.',
    });
    return pickers.pickDocument();
  }

  const pickersBySource = {
    files: pickers.pickDocument,
    photos: pickers.pickPhoto,
    camera: takePhotoOrPickDocument,
  };

  return async function pickFile(givenSource) {
    const source =
      givenSource ?? (await chooseOption({title: 'Add a PDF or photo', options: FILE_SOURCES}));
    const pickedFile = await pickersBySource[source]?.();
    return pickedFile ? dispatch(storePickedFile(pickedFile)) : null;
  };
}
