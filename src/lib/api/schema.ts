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
    "/media/{media_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a photo's image. A hidden one needs the token of its uploader or a moderator. */
        get: {
            parameters: {
                query?: {
                    size?: components["schemas"]["ImageSize"];
                };
                header?: never;
                path: {
                    media_id: string;
                };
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
                        "image/jpeg": string;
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
    "/photos/{photo_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete the caller's photo. */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    photo_id: string;
                };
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
    "/places": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the places in a viewport, or clusters when there are more than 300. */
        get: {
            parameters: {
                query: {
                    categories?: string;
                    verified?: boolean;
                    fenced?: boolean;
                    swimmingWater?: boolean;
                    dogsInside?: boolean;
                    bbox: string;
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
                        "application/json": components["schemas"]["ViewportContent"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        put?: never;
        /** Add a place. A repeat of the author's `id` changes nothing. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["NewPlace"];
                };
            };
            responses: {
                /** @description A repeat of an earlier request */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PlaceDetail"];
                    };
                };
                /** @description Successful response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PlaceDetail"];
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
    "/places/nearby": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the 50 places whose centroid is nearest, nearest first. */
        get: {
            parameters: {
                query: {
                    lat: number;
                    lon: number;
                    categories?: string;
                    verified?: boolean;
                    fenced?: boolean;
                    swimmingWater?: boolean;
                    dogsInside?: boolean;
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
                        "application/json": components["schemas"]["PlaceList"];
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
    "/places/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List up to 8 places whose title holds every word of `q`. */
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
                        "application/json": components["schemas"]["PlaceList"];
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
    "/places/{place_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a place with its author, its photos and the caller's own feedback. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    place_id: string;
                };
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
                        "application/json": components["schemas"]["PlaceDetail"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        put?: never;
        post?: never;
        /** Delete the caller's place with its photos, confirmations and ratings. */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    place_id: string;
                };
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
        /** Edit the caller's place. A new geometry or category resets its verification. */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    place_id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["PlaceChanges"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PlaceDetail"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        trace?: never;
    };
    "/places/{place_id}/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm a place from within 1,000 m. The third confirmation verifies it. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    place_id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["DevicePosition"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PlaceDetail"];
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
    "/places/{place_id}/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add a JPEG or PNG photo to a place. A repeat of the uploader's `id` changes nothing. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    place_id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "multipart/form-data": components["schemas"]["NewPhoto"];
                };
            };
            responses: {
                /** @description A repeat of an earlier request */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Photo"];
                    };
                };
                /** @description Successful response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Photo"];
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
    "/places/{place_id}/rating": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set or replace the caller's rating. */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    place_id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["NewRating"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PlaceDetail"];
                    };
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
        /**
         * Category
         * @enum {string}
         */
        Category: "offleash_zone" | "dog_beach" | "hospitality" | "water_point" | "wash_area" | "shop";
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
        /** DevicePosition */
        DevicePosition: {
            /**
             * Accuracym
             * @default null
             */
            accuracyM?: number | null;
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
        };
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
        /**
         * GeometryType
         * @enum {string}
         */
        GeometryType: "point" | "polygon";
        /** Health */
        Health: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /**
         * ImageSize
         * @enum {string}
         */
        ImageSize: "full" | "thumbnail";
        /**
         * Language
         * @enum {string}
         */
        Language: "nl" | "en" | "fr";
        /**
         * LeashPeriod
         * @description Dates are inclusive and may cross New Year; times may cross midnight.
         */
        LeashPeriod: {
            /** Enddate */
            endDate: string;
            /**
             * Endtime
             * @default null
             */
            endTime?: string | null;
            rule: components["schemas"]["LeashRule"];
            /** Startdate */
            startDate: string;
            /**
             * Starttime
             * @default null
             */
            startTime?: string | null;
        };
        /**
         * LeashRule
         * @enum {string}
         */
        LeashRule: "leashed" | "prohibited" | "off_leash";
        /**
         * Member
         * @description What anyone may see of a contributor.
         */
        Member: {
            /** Displayname */
            displayName: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** NewPhoto */
        NewPhoto: {
            /**
             * File
             * Format: binary
             */
            file: string;
            /**
             * Id
             * Format: uuid
             */
            id?: string;
        };
        /**
         * NewPlace
         * @description A zone needs `polygon` and `seasonal`; any other place needs `point`.
         *
         *     Hospitality needs `venueType` and `dogsInside`, and `leashPeriods` need `defaultLeashRule`.
         */
        NewPlace: {
            /**
             * Allowduplicate
             * @default false
             */
            allowDuplicate?: boolean;
            category: components["schemas"]["Category"];
            /** @default null */
            defaultLeashRule?: components["schemas"]["LeashRule"] | null;
            /**
             * Description
             * @default null
             */
            description?: string | null;
            /**
             * Dogsinside
             * @default null
             */
            dogsInside?: boolean | null;
            /**
             * Haslighting
             * @default null
             */
            hasLighting?: boolean | null;
            /**
             * Hasswimmingwater
             * @default null
             */
            hasSwimmingWater?: boolean | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Isclosedinwinter
             * @default null
             */
            isClosedInWinter?: boolean | null;
            /**
             * Isfenced
             * @default null
             */
            isFenced?: boolean | null;
            /**
             * Leashperiods
             * @default null
             */
            leashPeriods?: components["schemas"]["LeashPeriod"][] | null;
            /** @default null */
            point?: components["schemas"]["Position"] | null;
            /**
             * Polygon
             * @default null
             */
            polygon?: [
                number,
                number
            ][] | null;
            /**
             * Seasonnote
             * @default null
             */
            seasonNote?: string | null;
            /**
             * Seasonal
             * @default null
             */
            seasonal?: boolean | null;
            /** Title */
            title: string;
            /** @default null */
            venueType?: components["schemas"]["VenueType"] | null;
        };
        /** NewRating */
        NewRating: {
            /** Stars */
            stars: number;
        };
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
        /** Photo */
        Photo: {
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Height */
            height: number;
            /** Hidden */
            hidden: boolean;
            hiddenReason: components["schemas"]["ReportReason"] | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Mediaid
             * Format: uuid
             */
            mediaId: string;
            /**
             * Placeid
             * Format: uuid
             */
            placeId: string;
            uploader: components["schemas"]["Member"];
            /** Width */
            width: number;
        };
        /**
         * PlaceChanges
         * @description An omitted field keeps its value, and null clears it. The rules of NewPlace apply.
         */
        PlaceChanges: {
            /** @default null */
            category?: components["schemas"]["Category"] | null;
            /** @default null */
            defaultLeashRule?: components["schemas"]["LeashRule"] | null;
            /**
             * Description
             * @default null
             */
            description?: string | null;
            /**
             * Dogsinside
             * @default null
             */
            dogsInside?: boolean | null;
            /**
             * Haslighting
             * @default null
             */
            hasLighting?: boolean | null;
            /**
             * Hasswimmingwater
             * @default null
             */
            hasSwimmingWater?: boolean | null;
            /**
             * Isclosedinwinter
             * @default null
             */
            isClosedInWinter?: boolean | null;
            /**
             * Isfenced
             * @default null
             */
            isFenced?: boolean | null;
            /**
             * Leashperiods
             * @default null
             */
            leashPeriods?: components["schemas"]["LeashPeriod"][] | null;
            /** @default null */
            point?: components["schemas"]["Position"] | null;
            /**
             * Polygon
             * @default null
             */
            polygon?: [
                number,
                number
            ][] | null;
            /**
             * Seasonnote
             * @default null
             */
            seasonNote?: string | null;
            /**
             * Seasonal
             * @default null
             */
            seasonal?: boolean | null;
            /**
             * Title
             * @default null
             */
            title?: string | null;
            /** @default null */
            venueType?: components["schemas"]["VenueType"] | null;
        };
        /** PlaceCluster */
        PlaceCluster: {
            /** Count */
            count: number;
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
        };
        /** PlaceDetail */
        PlaceDetail: {
            /** Aream2 */
            areaM2: number | null;
            author: components["schemas"]["Member"] | null;
            /** Authorid */
            authorId: string | null;
            category: components["schemas"]["Category"];
            centroid: components["schemas"]["Position"];
            /** Confirmcount */
            confirmCount: number;
            country: components["schemas"]["Country"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            defaultLeashRule: components["schemas"]["LeashRule"] | null;
            /** Description */
            description: string;
            /** Dogsinside */
            dogsInside: boolean | null;
            geometryType: components["schemas"]["GeometryType"];
            /** Hasconfirmed */
            hasConfirmed: boolean;
            /** Haslighting */
            hasLighting: boolean | null;
            /** Hasswimmingwater */
            hasSwimmingWater: boolean | null;
            hiddenReason: components["schemas"]["ReportReason"] | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Isclosedinwinter */
            isClosedInWinter: boolean | null;
            /** Isfenced */
            isFenced: boolean | null;
            /** Leashperiods */
            leashPeriods: components["schemas"]["LeashPeriod"][];
            /** Ownrating */
            ownRating: number | null;
            /** Photos */
            photos: components["schemas"]["Photo"][];
            point: components["schemas"]["Position"] | null;
            /** Polygon */
            polygon: [
                number,
                number
            ][] | null;
            /** Ratingaverage */
            ratingAverage: number | null;
            /** Ratingcount */
            ratingCount: number;
            /** Ratingsum */
            ratingSum: number;
            /** Seasonnote */
            seasonNote: string | null;
            /** Seasonal */
            seasonal: boolean | null;
            status: components["schemas"]["PlaceStatus"];
            /** Thumbnailmediaid */
            thumbnailMediaId: string | null;
            /** Title */
            title: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            venueType: components["schemas"]["VenueType"] | null;
        };
        /** PlaceList */
        PlaceList: {
            /** Places */
            places: components["schemas"]["PlaceSummary"][];
        };
        /**
         * PlaceStatus
         * @enum {string}
         */
        PlaceStatus: "unverified" | "verified" | "hidden";
        /** PlaceSummary */
        PlaceSummary: {
            /** Aream2 */
            areaM2: number | null;
            /** Authorid */
            authorId: string | null;
            category: components["schemas"]["Category"];
            centroid: components["schemas"]["Position"];
            /** Confirmcount */
            confirmCount: number;
            country: components["schemas"]["Country"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            defaultLeashRule: components["schemas"]["LeashRule"] | null;
            /** Description */
            description: string;
            /** Dogsinside */
            dogsInside: boolean | null;
            geometryType: components["schemas"]["GeometryType"];
            /** Haslighting */
            hasLighting: boolean | null;
            /** Hasswimmingwater */
            hasSwimmingWater: boolean | null;
            hiddenReason: components["schemas"]["ReportReason"] | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Isclosedinwinter */
            isClosedInWinter: boolean | null;
            /** Isfenced */
            isFenced: boolean | null;
            /** Leashperiods */
            leashPeriods: components["schemas"]["LeashPeriod"][];
            point: components["schemas"]["Position"] | null;
            /** Polygon */
            polygon: [
                number,
                number
            ][] | null;
            /** Ratingaverage */
            ratingAverage: number | null;
            /** Ratingcount */
            ratingCount: number;
            /** Ratingsum */
            ratingSum: number;
            /** Seasonnote */
            seasonNote: string | null;
            /** Seasonal */
            seasonal: boolean | null;
            status: components["schemas"]["PlaceStatus"];
            /** Thumbnailmediaid */
            thumbnailMediaId: string | null;
            /** Title */
            title: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            venueType: components["schemas"]["VenueType"] | null;
        };
        /** Position */
        Position: {
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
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
         * ReportReason
         * @enum {string}
         */
        ReportReason: "wrong" | "closed" | "unsafe" | "inappropriate" | "other";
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
         * VenueType
         * @enum {string}
         */
        VenueType: "cafe" | "restaurant" | "hotel" | "other";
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
        /**
         * ViewportContent
         * @description Up to 300 places and no clusters, or clusters and no places.
         */
        ViewportContent: {
            /** Clusters */
            clusters: components["schemas"]["PlaceCluster"][];
            /** Places */
            places: components["schemas"]["PlaceSummary"][];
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
