export { loadDatabaseSource, withCells } from "./read";
export { writeWorkbook } from "./write";
