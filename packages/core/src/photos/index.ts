export { BODY_FIGURE_SIZE, BODY_LANDMARK_PATHS, BODY_OUTLINE_PATH } from './body-figure';
export {
  BODY_POINT_LABEL_MAX_LENGTH,
  BODY_SIDES,
  type BodyPoint,
  type BodyPointDetails,
  bodyPointDetailsSchema,
  bodyPointSchema,
  type BodyPosition,
  type BodySide,
} from './body-point';
export {
  BODY_SITE_GROUPS,
  type BodySite,
  type BodySiteName,
  getLaterality,
  getSitePosition,
  isIntimateSite,
  isPairedSite,
  LATERALITIES,
} from './body-sites';
export {
  type CaptureTime,
  editCaptureTime,
  getCaptureClockTime,
  getCaptureTime,
} from './capture-time';
export {
  type CropCorner,
  type CropOffset,
  type CropRegion,
  getSquareCropRegion,
  IDENTITY_IMAGE_EDIT,
  type ImageEdit,
  moveCropCorner,
  moveCropRegion,
  type PixelRectangle,
  rotateImageEdit,
  toPixelRectangle,
} from './crop';
export { getDateInterval } from './date-interval';
export { findNearestPoint, isOnBody } from './hit-testing';
export {
  fitSize,
  getDownscaleTarget,
  type ResizeTarget,
  rotateSize,
  type Size,
} from './image-size';
export {
  getPhotoFileName,
  type Photo,
  PHOTO_MAX_SIDE_LENGTH,
  type PhotoDetails,
  photoSchema,
} from './photo';
export { photoFormSchema, type PhotoFormValues } from './photo-form';
export { suggestBodySite } from './site-suggestion';
