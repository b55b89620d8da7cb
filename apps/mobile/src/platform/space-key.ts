/** Props that let the space bar press a control. Phones do that by themselves. */
export function pressOnSpace(_onPress: () => void): object {
  return {};
}
