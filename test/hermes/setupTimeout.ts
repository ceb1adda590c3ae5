// With an empty cache, Metro first transforms every library that a program imports.
jest.setTimeout(600_000);
