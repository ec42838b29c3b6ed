import "./services/zod-without-eval";
import "expo-router/entry";
