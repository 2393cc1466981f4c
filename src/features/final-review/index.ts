export { FinalReviewScreen } from "./screens/final-review-screen";
