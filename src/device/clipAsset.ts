import folders from '../../assets/generated/clips';

/** The bundled asset for a path under assets/generated/: a module number on phones, an address on the web. */
export function clipAsset(audioFile: string): number | string | undefined {
  const slash = audioFile.lastIndexOf('/');
  return folders[audioFile.slice(0, slash)]?.()[audioFile.slice(slash + 1)];
}
