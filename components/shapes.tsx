/** For a drawing that changes with each keystroke. Any other takes its shapes straight from the library. */
export { Line, Path, Svg } from "react-native-svg";
