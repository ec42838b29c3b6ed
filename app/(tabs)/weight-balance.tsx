export { WeightBalanceScreen as default } from "@/modules/weight-balance/WeightBalanceScreen";
