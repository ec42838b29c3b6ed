import { config } from "zod";

// zod would compile its parsers with `new Function`, which the page's security policy forbids and Hermes runs slowly.
config({ jitless: true });
