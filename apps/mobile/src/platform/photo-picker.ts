import * as Picker from 'expo-image-picker';

export interface PickedPhoto {
  uri: string;
  mimeType?: string;
}

/** `blocked` is a refusal for good: the phone no longer asks, and only its settings can undo that. */
export type PickProblem = 'refused' | 'blocked' | 'noCamera' | 'unreadable';

/** A cancelled picker gives no photos and no problem. */
export interface Picked {
  photos: PickedPhoto[];
  problem?: PickProblem;
}

const failed = (problem: PickProblem): Picked => ({ photos: [], problem });
const picked = ({ assets }: Picker.ImagePickerResult): Picked => ({ photos: assets ?? [] });

export async function takePhoto(): Promise<Picked> {
  try {
    const { granted, canAskAgain } = await Picker.requestCameraPermissionsAsync();
    if (!granted) return failed(canAskAgain ? 'refused' : 'blocked');
    return picked(await Picker.launchCameraAsync());
  } catch {
    return failed('noCamera');
  }
}

/** The system's picker needs no permission, so a refused or limited one changes nothing. A browser ignores `limit`. */
export function choosePhotos(limit: number): Promise<Picked> {
  return Picker.launchImageLibraryAsync({
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  }).then(picked, () => failed('unreadable'));
}

/** Android may close the app while its camera or picker is open. What was picked then is handed over once. */
export async function interruptedPick(): Promise<Picked> {
  try {
    const result = await Picker.getPendingResultAsync();
    if (!result) return { photos: [] };
    return 'assets' in result ? picked(result) : failed('unreadable');
  } catch {
    return failed('unreadable');
  }
}
