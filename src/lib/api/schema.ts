// Generated from server/openapi.json by `npm run generate:api`.

export interface paths {
    "/geocode": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Find towns, streets, addresses, postcodes and parks, best match first. */
        get: {
            parameters: {
                query: {
                    q: string;
                    lat?: number | null;
                    lon?: number | null;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["GeocodeResults"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Answer 200 while the database is reachable, else 503. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Health"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tiles/metadata": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Describe the map data that the tiles show. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["TileMetadata"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /**
         * Country
         * @enum {string}
         */
        Country: "NL" | "BE";
        /**
         * ErrorCode
         * @description Every value of `code`. The app translates each one.
         * @enum {string}
         */
        ErrorCode: "bad_request" | "validation_failed" | "not_found" | "method_not_allowed" | "payload_too_large" | "rate_limited" | "internal_error" | "service_unavailable" | "unauthorized" | "forbidden" | "invalid_credentials" | "wrong_password" | "display_name_required" | "suspended" | "mail_unavailable" | "duplicate_place" | "id_conflict" | "outside_coverage" | "invalid_polygon" | "place_hidden" | "own_place" | "already_confirmed" | "too_far" | "location_imprecise" | "photo_limit_reached" | "unsupported_image";
        /** ErrorResponse */
        ErrorResponse: {
            code: components["schemas"]["ErrorCode"];
            /** Details */
            details: {
                [key: string]: unknown;
            };
            /** Message */
            message: string;
        };
        /**
         * GeocodeKind
         * @enum {string}
         */
        GeocodeKind: "locality" | "municipality" | "district" | "neighbourhood" | "station" | "park" | "street" | "postcode" | "address";
        /** GeocodeResult */
        GeocodeResult: {
            country: components["schemas"]["Country"];
            kind: components["schemas"]["GeocodeKind"];
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
            /**
             * Matchedname
             * @description The alternate name that matched, such as Luik for Liège, if `name` did not.
             */
            matchedName: string | null;
            /** Name */
            name: string;
            /**
             * Parent
             * @description The town, municipality or province that it lies in.
             */
            parent: string | null;
        };
        /** GeocodeResults */
        GeocodeResults: {
            /** Results */
            results: components["schemas"]["GeocodeResult"][];
        };
        /** Health */
        Health: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /** TileBounds */
        TileBounds: {
            /** East */
            east: number;
            /** North */
            north: number;
            /** South */
            south: number;
            /** West */
            west: number;
        };
        /** TileMetadata */
        TileMetadata: {
            /** Attribution */
            attribution: string;
            /** Detailbounds */
            detailBounds: components["schemas"]["TileBounds"][];
            /** Maxzoom */
            maxZoom: number;
            /**
             * Overviewmaxzoom
             * @description Past this zoom, only `detailBounds` has streets.
             */
            overviewMaxZoom: number;
            /**
             * Version
             * @description Changes with the tiles. Send it as `v` in tile URLs.
             */
            version: string;
        };
    };
    responses: {
        /** @description An error */
        Error: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["ErrorResponse"];
            };
        };
    };
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
