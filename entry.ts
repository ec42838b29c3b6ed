import "./services/zod-settings";
import "expo-router/entry";
