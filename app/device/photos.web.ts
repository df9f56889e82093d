import {chooseFiles} from './chooseFiles.web';

export const pickPhotos = async (limit = 1) => {
  const files = await chooseFiles({
    // Naming the types makes Safari convert HEIC, which the server cannot read.
    accept: 'image/jpeg,image/png,image/webp',
    multiple: limit > 1,
  });
  return files.map(file => URL.createObjectURL(file));
};
