/** On a phone's keyboard, Space presses whatever has focus. react-native-web does that only for buttons. */
export function toggleOnSpace(): void {
  document.addEventListener('keydown', event => {
    const control = event.target as HTMLElement;
    if (event.key === ' ' && control.ariaChecked) {
      event.preventDefault();
      control.click();
    }
  });
}
