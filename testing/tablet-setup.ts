import "./seed-properties";
