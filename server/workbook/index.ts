export { loadDatabaseSource } from "./read";
export { writeWorkbook } from "./write";
