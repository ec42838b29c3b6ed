export { SignInScreen as default } from "@/modules/sign-in/SignInScreen";
