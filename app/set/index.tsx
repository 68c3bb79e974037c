import { SetEditor } from "@/components/set/setEditor";

export default function NewSetRoute() {
  return <SetEditor saved={null} />;
}
