/* Each face goes by its file's name, as it does on a phone. */
@font-face {
  font-family: Outfit-Regular;
  src: url('../../assets/fonts/Outfit-Regular.ttf');
}
@font-face {
  font-family: Outfit-Medium;
  src: url('../../assets/fonts/Outfit-Medium.ttf');
}
@font-face {
  font-family: Outfit-SemiBold;
  src: url('../../assets/fonts/Outfit-SemiBold.ttf');
}
@font-face {
  font-family: Outfit-Bold;
  src: url('../../assets/fonts/Outfit-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}
