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
export { getPhotoFileName, type Photo, PHOTO_MAX_SIDE_LENGTH, photoSchema } from './photo';
