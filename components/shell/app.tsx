import { AppFrame } from "./appFrame";
import { Later } from "./later";

export function App() {
  return (
    <AppFrame>
      <Later>{({ Routes }) => <Routes />}</Later>
    </AppFrame>
  );
}
