export {
  DIAGNOSES,
  type Diagnosis,
  DISPLAY_NAME_MAX_LENGTH,
  type Profile,
  profileSchema,
  type ProfileValues,
  profileValuesSchema,
} from './profile';
