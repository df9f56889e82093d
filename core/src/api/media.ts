import {z} from 'zod';

/**
 * From the server: an absolute, signed link that soon expires. To the server: the link to one of
 * the caller's own uploads, expired or not.
 */
export const photoUrlSchema = z.string().min(1).max(500);

export const uploadedPhotoSchema = z.object({url: photoUrlSchema});
export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;
