import 'react-native-emoji-selector';

declare module 'react-native-emoji-selector' {
  /** The package's own types call this category `flag`, which does not exist at run time. */
  export enum Categories {
    flags = 'flags',
  }
}
