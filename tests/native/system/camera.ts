import {provide} from './modules';

export const picker = provide('ImagePicker', {
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
});

export const resizer = provide('ImageResizer', {createResizedImage: jest.fn()});
