import { router, type Href } from "expo-router";
import Plus from "lucide-react-native/icons/plus";

import { Button } from "./button";

export function AddButton({ href }: { href: Href }) {
  return (
    <Button label="Add" icon={Plus} onPress={() => router.navigate(href)} />
  );
}
