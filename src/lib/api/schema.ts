// Generated from server/openapi.json by `npm run generate:api`.

export interface paths {
    "/auth/apple": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange Apple's identity token for a session. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["AppleSignIn"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SessionGrant"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/email": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mail a link and a code, either of which signs in, creating the account if needed. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["EmailSignIn"];
                };
            };
            responses: {
                /** @description Successful response */
                202: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Challenge"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/google": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange Google's identity token for a session. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["ProviderSignIn"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SessionGrant"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange an email address and its password for a session. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["PasswordSignIn"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SessionGrant"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/providers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Tell which identity providers are configured. */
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
                        "application/json": components["schemas"]["SignInProviders"];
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
    "/auth/register": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mail the code that completes a registration. A known address gets the same response. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["Registration"];
                };
            };
            responses: {
                /** @description Successful response */
                202: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Challenge"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** End the caller's session. */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Exchange a mailed link or code for a session.
         * @description A refusal is 401 `invalid_credentials`, with `details.reason` `wrong_code` or `expired`.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["Verification"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SessionGrant"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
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
    "/me/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set the caller's password and end their other sessions, or answer 403 `wrong_password`. */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["PasswordChange"];
                };
            };
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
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
        /** AppleSignIn */
        AppleSignIn: {
            /**
             * Authorizationcode
             * @default null
             */
            authorizationCode?: string | null;
            /** Identitytoken */
            identityToken: string;
            /** @default nl */
            language?: components["schemas"]["Language"];
            /**
             * Nonce
             * @description The token's nonce claim is its SHA-256, in hex.
             */
            nonce: string;
        };
        /** Challenge */
        Challenge: {
            /**
             * Challengeid
             * Format: uuid
             */
            challengeId: string;
        };
        /**
         * Country
         * @enum {string}
         */
        Country: "NL" | "BE";
        /** EmailSignIn */
        EmailSignIn: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** @default nl */
            language?: components["schemas"]["Language"];
        };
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
        /**
         * Language
         * @enum {string}
         */
        Language: "nl" | "en" | "fr";
        /** PasswordChange */
        PasswordChange: {
            /**
             * Currentpassword
             * @description Required unless the session is under 10 minutes old.
             * @default null
             */
            currentPassword?: string | null;
            /** Password */
            password: string;
        };
        /** PasswordSignIn */
        PasswordSignIn: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Password */
            password: string;
        };
        /**
         * Profile
         * @description The caller's own account.
         */
        Profile: {
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Displayname */
            displayName: string | null;
            /** Email */
            email: string | null;
            /** Haspassword */
            hasPassword: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Issuspended */
            isSuspended: boolean;
            language: components["schemas"]["Language"];
            role: components["schemas"]["Role"];
        };
        /** ProviderSignIn */
        ProviderSignIn: {
            /** Identitytoken */
            identityToken: string;
            /** @default nl */
            language?: components["schemas"]["Language"];
            /**
             * Nonce
             * @description The token's nonce claim is its SHA-256, in hex.
             */
            nonce: string;
        };
        /** Registration */
        Registration: {
            /** Displayname */
            displayName: string;
            /**
             * Email
             * Format: email
             */
            email: string;
            /** @default nl */
            language?: components["schemas"]["Language"];
            /** Password */
            password: string;
        };
        /**
         * Role
         * @enum {string}
         */
        Role: "member" | "moderator";
        /** SessionGrant */
        SessionGrant: {
            /** Token */
            token: string;
            user: components["schemas"]["Profile"];
        };
        /**
         * SignInProviders
         * @description The OAuth client ids. Each is null where that sign-in is not configured.
         */
        SignInProviders: {
            /** Appleclientid */
            appleClientId: string | null;
            /** Googleandroidclientid */
            googleAndroidClientId: string | null;
            /** Googleiosclientid */
            googleIosClientId: string | null;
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
        /**
         * Verification
         * @description Either the `token` of a mailed link, or a `challengeId` with its mailed `code`.
         */
        Verification: {
            /**
             * Challengeid
             * @default null
             */
            challengeId?: string | null;
            /**
             * Code
             * @default null
             */
            code?: string | null;
            /**
             * Token
             * @default null
             */
            token?: string | null;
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
