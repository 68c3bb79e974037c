export { SetList as default } from "@/components/set/setList";
